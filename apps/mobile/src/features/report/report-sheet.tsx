import { reportEndpoints, type NewReport } from '@onhand/core/contract/report';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { callApi } from '@/lib/api/call-api';
import { confirmDiscard } from '@/lib/form/confirm-discard';
import { useAppForm } from '@/lib/form/use-app-form';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

const { reason: reasonSchema, details: detailsSchema } =
  reportEndpoints.createReport.body.options[0].shape;
const formSchema = z.object({
  reason: reasonSchema,
  details: detailsSchema,
  shouldBlock: z.boolean(),
});

export type ReportTarget = Pick<NewReport, 'kind' | 'target_id'>;

export interface ReportSheetProps {
  target: ReportTarget | undefined;
  /** Offers to block the author too. It must also leave the screen, which the block hides. */
  blockAuthor?: () => Promise<void>;
  onClose: () => void;
}

/** Returns a `Sheet`, or null without a target. A menu renders it in place of its own `Sheet`. */
export function useReportSheet({ target, blockAuthor, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('trust', { keyPrefix: 'report' });
  const isReportSent = useRef(false);
  const defaultValues: Partial<z.input<typeof formSchema>> = {
    reason: undefined,
    details: '',
    shouldBlock: blockAuthor !== undefined,
  };
  const { form, submit, isSubmitting, errorBanner } = useAppForm({
    schema: formSchema,
    defaultValues,
    async onSubmit({ shouldBlock, ...complaint }) {
      // A retry after a failed block must not file a second report.
      if (target && !isReportSent.current) {
        await callApi('POST /reports', { body: { ...target, ...complaint } });
        isReportSent.current = true;
      }
      if (shouldBlock) await blockAuthor?.();
      else onClose();
    },
  });
  const reasonOptions = reasonSchema.options.map((value) => ({
    value,
    label: t(`reasons.${value}`),
  }));

  // After unmount, because a toast shown earlier would disappear with the sheet.
  useEffect(
    () => () => {
      if (isReportSent.current) showToast(t('sent'));
    },
    [t],
  );

  async function requestClose(): Promise<void> {
    if (!form.state.values.details || (await confirmDiscard())) onClose();
  }

  if (!target) return null;

  const footer = (
    <>
      {errorBanner}
      <form.Subscribe selector={(state) => state.values.shouldBlock}>
        {(shouldBlock) => (
          <Button
            label={t(shouldBlock ? 'submitAndBlock' : 'submit')}
            isLoading={isSubmitting}
            onPress={submit}
          />
        )}
      </form.Subscribe>
    </>
  );

  return (
    <Sheet
      isOpen
      title={t(`titles.${target.kind}`)}
      onClose={() => void requestClose()}
      footer={footer}
    >
      <Text variant="small" color="muted">
        {t(target.kind === 'thread' ? 'threadIntroduction' : 'introduction')}
      </Text>
      <form.AppField name="reason">
        {(field) => <field.RadioGroup isLabelHidden label={t('reason')} options={reasonOptions} />}
      </form.AppField>
      {blockAuthor && (
        <form.AppField name="shouldBlock">
          {(field) => <field.Switch label={t('block')} hint={t('blockHint')} />}
        </form.AppField>
      )}
      <form.AppField name="details">
        {(field) => <field.TextField multiline label={t('details')} />}
      </form.AppField>
    </Sheet>
  );
}

export function ReportSheet(props: ReportSheetProps): ReactNode {
  return useReportSheet(props);
}
