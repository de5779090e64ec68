import type { Module } from '@learning/core/contract/modules';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/screens';
import { useUpdateModuleMutation } from '../../services/AuthoringService';
import { MODULE_LOOKS, moduleFacts } from '../courses/looks';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

export function ModuleOrderRow({ module, isLast }: { module: Module; isLast: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const [update] = useUpdateModuleMutation();
  const { id, courseId, title, order } = module;
  const { icon, tone } = MODULE_LOOKS[module.type];
  const moveTo = (place: number): Promise<unknown> => update({ params: { id }, body: { order: place } }).unwrap();
  return (
    <Row
      icon={icon}
      tone={tone}
      title={`${order}. ${title}`}
      subtitle={moduleFacts(module)}
      accessibilityLabel={`Edit ${title}`}
      onPress={() => navigation.navigate('ModuleEditor', { courseId, id })}
      className="gap-0"
      actions={
        <>
          <IconButton variant="plain" icon="arrow-up" label={`Move ${title} up`} disabled={order === 1} onPress={() => moveTo(order - 1)} />
          <IconButton variant="plain" icon="arrow-down" label={`Move ${title} down`} disabled={isLast} onPress={() => moveTo(order + 1)} />
        </>
      }
    />
  );
}
