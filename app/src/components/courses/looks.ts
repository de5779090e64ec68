import type { Module, ModuleType } from '@learning/core/contract/modules';
import type { EnrollmentStatus } from '@learning/core/rules/enrollment';
import type { Tone } from '../../config/theme';
import { formatBytes } from '../../services/files';
import type { IconName } from '../Icon';
import type { PillProps } from '../Pill';

export const STATUS_PILLS: Record<EnrollmentStatus, PillProps> = {
  pending_approval: { label: 'Pending approval', tone: 'pending', icon: 'timer-sand' },
  active: { label: 'In progress', tone: 'brand', icon: 'progress-clock' },
  completed: { label: 'Completed', tone: 'success', icon: 'check' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  failed: { label: 'Not passed', tone: 'danger', icon: 'alert-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'undo' },
};

export const publishedPill = (published: boolean): PillProps =>
  published ? { label: 'Published', tone: 'success', icon: 'check' } : { label: 'Draft', tone: 'neutral', icon: 'pencil' };

export const MODULE_LOOKS: Record<ModuleType, { label: string; icon: IconName; tone: Tone }> = {
  text: { label: 'Text', icon: 'text-box', tone: 'brand' },
  video: { label: 'Video', icon: 'play-circle', tone: 'accent' },
  pdf: { label: 'PDF', icon: 'file-pdf-box', tone: 'pending' },
  doc: { label: 'Document', icon: 'file-document', tone: 'info' },
};

/** "Video · 12 MB". */
export const moduleFacts = ({ type, file }: Module): string =>
  MODULE_LOOKS[type].label + (file ? ` · ${formatBytes(file.sizeBytes)}` : '');
