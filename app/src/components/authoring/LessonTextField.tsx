import { applyFormat, type Format } from '@learning/core/rules/formatting';
import { renderLesson } from '@learning/core/rules/lessonMarkdown';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { type TextInput, View } from 'react-native';
import { selectText, selectionOf } from '../../device/textSelection';
import { useIsDesk } from '../../hooks/useIsDesk';
import { Card } from '../Card';
import { LessonText } from '../courses/LessonText';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';

const TOOLS: { format: Format; icon: IconName; label: string }[] = [
  { format: 'heading', icon: 'format-header-pound', label: 'Heading' },
  { format: 'bold', icon: 'format-bold', label: 'Bold' },
  { format: 'italic', icon: 'format-italic', label: 'Italic' },
  { format: 'bullets', icon: 'format-list-bulleted', label: 'Bulleted list' },
  { format: 'numbers', icon: 'format-list-numbered', label: 'Numbered list' },
  { format: 'quote', icon: 'format-quote-close', label: 'Callout' },
  { format: 'link', icon: 'link-variant', label: 'Link' },
];

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** A short introduction to a file, rather than a whole lesson. */
  brief: boolean;
}

/** Markdown with buttons that write its marks, and the result beside or below it. */
export function LessonTextField({ label, value, onChange, error, brief }: Props): ReactElement {
  const desk = useIsDesk();
  const input = useRef<TextInput>(null);
  const reported = useRef({ start: value.length, end: value.length });
  const [wanted, setWanted] = useState<{ start: number; end: number }>();
  useEffect(() => {
    if (wanted && input.current) selectText(input.current, wanted);
  }, [wanted]);

  function format(kind: Format): void {
    const { text, ...selection } = applyFormat({ text: value, ...selectionOf(input.current, reported.current) }, kind);
    reported.current = selection;
    onChange(text);
    setWanted(selection);
  }

  return (
    <View className={desk ? 'flex-row gap-3' : 'gap-3'}>
      <Card title={label} className={desk ? 'flex-1 gap-2' : 'gap-2'}>
        <View role="toolbar" aria-label="Formatting" className="flex-row flex-wrap rounded-input bg-inset">
          {TOOLS.map(tool => (
            <IconButton key={tool.format} variant="plain" tone="body" icon={tool.icon} label={tool.label} onPress={() => format(tool.format)} />
          ))}
        </View>
        <TextField
          ref={input}
          hideLabel
          {...{ label, value, onChange, error }}
          lines={brief ? 4 : 14}
          hint="Select words, then choose a format. An empty line starts a new paragraph."
          onSelectionChange={event => (reported.current = event.nativeEvent.selection)}
        />
      </Card>
      <Card title="Preview" className={desk ? 'flex-1 gap-1' : 'gap-1'}>
        {value.trim() ? <LessonText html={renderLesson(value)} /> : <Text tone="secondary">What you write appears here as learners will see it.</Text>}
      </Card>
    </View>
  );
}
