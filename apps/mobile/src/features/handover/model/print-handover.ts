import type { HandoverSummary } from '@port-tally/sync';
import { printPage } from '@/shared/device/files';
import { i18n } from '@/shared/i18n';
import { toast } from '@/shared/notifier';
import type { ButtonProps } from '@/shared/ui';
import { handoverPage } from './handover-page';
import { sheetOf } from './handover-sheet';

const t = i18n.getFixedT(null, 'handover');

export function printAction(summary: HandoverSummary): ButtonProps {
  return {
    label: t('print'),
    icon: 'print-outline',
    onPress: () =>
      printPage({ name: t('pageTitle'), html: handoverPage(sheetOf(summary)) }).catch(() =>
        toast(t('notPrinted'), 'fault'),
      ),
  };
}
