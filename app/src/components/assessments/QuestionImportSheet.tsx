import {
  assessmentRoutes,
  MAX_QUESTION_FILE_BYTES,
  type QuestionInput,
  questionInput,
} from '@learning/core/contract/assessments';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { saveFile } from '../../device/files';
import { pickFile } from '../../device/pickFile';
import { toApiError } from '../../services/apiError';
import { usePreviewQuestionsMutation } from '../../services/AssessmentService';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CountStrip } from '../CountStrip';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { QuestionCard } from './QuestionCard';

const TEMPLATE = {
  url: `/api${assessmentRoutes.importTemplate.path}`,
  name: 'questions-template.csv',
  type: 'text/csv',
};

interface Props {
  onAdd: (questions: QuestionInput[]) => void;
  onClose: () => void;
}

/** The questions join the editor's draft, so they are checked and saved with the rest. */
export function QuestionImportSheet({ onAdd, onClose }: Props): ReactElement {
  const [preview, { data, error }] = usePreviewQuestionsMutation();
  const { items = [], problems = [] } = error ? {} : (data ?? {});
  const choose = async (): Promise<void> => {
    const file = await pickFile({ maxBytes: MAX_QUESTION_FILE_BYTES });
    if (file) await preview({ file });
  };
  const hasItems = items.length > 0;
  return (
    <Sheet
      visible
      scroll={false}
      tall={items.length + problems.length > 0}
      title="Import questions"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Choose file"
            variant={hasItems ? 'secondary' : 'primary'}
            onPress={choose}
          />
          {hasItems && (
            <Button
              label={`Add ${countOf(items.length, 'question')}`}
              onPress={() => onAdd(items.map(item => questionInput.parse(item)))}
            />
          )}
        </ButtonRow>
      }
    >
      <FlatList
        tabIndex={0}
        data={[...problems, ...items]}
        keyExtractor={({ row }) => String(row)}
        contentContainerClassName="gap-2 px-5 pb-2"
        ListHeaderComponent={
          <View className="gap-3">
            {data && !error ? (
              <CountStrip
                counts={[
                  { label: 'Ready to add', value: items.length, tone: 'success' },
                  {
                    label: 'Left out',
                    value: problems.length,
                    tone: problems.length > 0 ? 'danger' : 'neutral',
                  },
                ]}
              />
            ) : (
              <>
                <Text>
                  Choose a CSV file, an Excel workbook (.xlsx) or a GIFT export from Moodle. You
                  will see what was read before anything is added.
                </Text>
                <Button
                  label="Download the template"
                  icon="download"
                  variant="soft"
                  onPress={() => saveFile(TEMPLATE)}
                />
              </>
            )}
            {!!error && <Notice tone="danger">{toApiError(error).message}</Notice>}
          </View>
        }
        renderItem={({ item }) =>
          'message' in item ? (
            <Notice tone="warning" title={`Row ${item.row}`}>
              {item.message}
            </Notice>
          ) : (
            <QuestionCard
              question={item}
              place={`Row ${item.row}`}
              className="border border-hairline"
            />
          )
        }
      />
    </Sheet>
  );
}
