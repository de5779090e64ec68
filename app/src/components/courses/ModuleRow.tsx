import type { Module } from '@learning/core/contract/modules';
import type { ReactElement } from 'react';
import type { CourseProgress } from '../../hooks/useCourseProgress';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { MODULE_LOOKS, moduleFacts } from './looks';

interface Props {
  module: Module;
  progress: CourseProgress;
  onOpen: (moduleId: string) => void;
}

export function ModuleRow({ module, progress, onOpen }: Props): ReactElement {
  const { icon, tone } = MODULE_LOOKS[module.type];
  const mark = (): ReactElement | undefined => {
    if (progress.waitingIds.includes(module.id)) return <Icon name="cloud-upload" size={22} tone="success" label="Completed, waiting to sync" />;
    if (progress.completedModuleIds.includes(module.id)) return <Icon name="check-circle" size={22} tone="success" label="Completed" />;
    if (progress.continueWith === module) return <Pill label="Up next" />;
    return progress.mode === 'outline' ? <Icon name="lock-outline" size={18} tone="hint" label="Opens when you join" /> : undefined;
  };
  return (
    <Row
      icon={icon}
      tone={tone}
      title={`${module.order}. ${module.title}`}
      subtitle={moduleFacts(module)}
      trailing={mark()}
      onPress={progress.mode === 'outline' ? undefined : () => onOpen(module.id)}
    />
  );
}
