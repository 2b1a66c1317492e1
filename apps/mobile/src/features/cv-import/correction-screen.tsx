import type { CvSection } from '@onhand/core/cv/content';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSectionForm } from '@/features/cv-forms/use-section-form';
import type { EditableCv } from '@/features/own-cv/editable-cv';
import { guardClose } from '@/lib/form/confirm-discard';
import { useHardwareBack } from '@/lib/navigation/use-hardware-back';
import { Button, IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';

interface CorrectionScreenProps {
  cv: EditableCv;
  section: CvSection;
  onChange: (cv: EditableCv) => void;
  onClose: () => void;
}

/** The editor's form for one section of the draft. It saves nothing. */
export function CorrectionScreen({
  cv,
  section,
  onChange,
  onClose,
}: CorrectionScreenProps): ReactNode {
  const { t } = useTranslation(['common', 'editor']);
  const { fields, submit, hasChanges } = useSectionForm({
    section,
    cv,
    onSubmit(content) {
      onChange({ ...cv, ...content });
      onClose();
    },
  });

  const cancelCorrection = guardClose(hasChanges, onClose);

  useHardwareBack(cancelCorrection);

  return (
    <Screen
      title={t(`editor:sections.${section}`)}
      headerActions={
        <IconButton icon={X} label={t('cancel')} onPress={cancelCorrection} className="-mr-2" />
      }
      footer={<Button label={t('done')} onPress={submit} />}
    >
      {fields}
    </Screen>
  );
}
