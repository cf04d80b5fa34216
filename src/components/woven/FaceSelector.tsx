import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

const FACE_SELECTIONS = ['both', 'front', 'back'] as const;

export type FaceSelection = (typeof FACE_SELECTIONS)[number];

interface FaceSelectorProps {
  value: FaceSelection;
  onChange: (value: FaceSelection) => void;
}

export function FaceSelector({ value, onChange }: FaceSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = FACE_SELECTIONS.map((selection) => ({
    value: selection,
    label: t(`woven.faceOptions.${selection}`),
  }));

  return (
    <SegmentedControl label={t('woven.faceSelector')} options={options} value={value} onChange={onChange} />
  );
}
