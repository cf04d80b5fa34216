import { act, screen } from '@testing-library/react-native';

import { LibraryScreen } from '@/screens/LibraryScreen';
import { CHART_DIRECTORY } from '@/storage/storagePaths';

import { createChartFromRows } from './chartBuilders';
import { storeTestChart } from './editorScreen';
import { advanceTime, renderApp } from './renderApp';

/** Opens a screen whose chart is still being read. The result ends the read, with an I/O error if given. */
export async function openScreenDuringChartRead(
  routeName: 'WarpPlan' | 'WovenView',
): Promise<(error?: Error) => Promise<void>> {
  const { services, chartId } = await storeTestChart(createChartFromRows(['A']));
  const { documentFileStore } = services;
  const readText = documentFileStore.readText.bind(documentFileStore);
  let settleRead: (error?: Error) => void;
  const pendingRead = new Promise<void>((resolve, reject) => {
    settleRead = (error) => (error ? reject(error) : resolve());
  });
  documentFileStore.readText = async (path) => {
    if (path.startsWith(CHART_DIRECTORY)) await pendingRead;
    return readText(path);
  };

  await renderApp(services);
  const { navigation } = screen.UNSAFE_getByType(LibraryScreen).props;
  await act(async () => navigation.navigate(routeName, { chartId }));

  return (error) => {
    settleRead(error);
    return advanceTime(300);
  };
}
