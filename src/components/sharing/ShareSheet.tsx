import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintSheet } from '@/components/printing/PrintSheet';
import { ChartThumbnail } from '@/components/thumbnails/ChartThumbnail';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useChartDetails } from '@/hooks/useChartDetails';

import { useChartSharing } from './useChartSharing';

export function ShareSheet({ chartId }: { chartId: string }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const chartDetails = useChartDetails(chartId);
  const { shareImage, shareFile, emailChart } = useChartSharing();

  const options = [
    { key: 'image', icon: Image, onPress: () => void shareImage(chartId) },
    { key: 'file', icon: Share, onPress: () => void shareFile(chartId) },
    { key: 'email', icon: Mail, onPress: () => void emailChart(chartId) },
    { key: 'print', icon: Printer, onPress: () => openSheet(<PrintSheet chartId={chartId} />) },
  ] as const;

  return (
    <Sheet
      layout="menu"
      title={t('sharing.title')}
      subtitle={chartDetails?.name}
      headerLeading={<ChartThumbnail chartId={chartId} width={48} />}
    >
      {options.map(({ key, icon, onPress }) => (
        <MenuItem
          key={key}
          icon={icon}
          label={t(`sharing.${key}.label`)}
          description={t(`sharing.${key}.description`)}
          onPress={onPress}
        />
      ))}
    </Sheet>
  );
}
