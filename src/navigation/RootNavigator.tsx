import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { IncomingFileListener } from '@/components/import/IncomingFileListener';
import { StorageNotices } from '@/components/storage/StorageNotices';
import { SheetHost } from '@/components/ui/SheetHost';
import { useTheme } from '@/contexts/ThemeContext';
import { EditorScreen } from '@/screens/EditorScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { ImportScreen } from '@/screens/ImportScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { ProjectScreen } from '@/screens/ProjectScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TrackerScreen } from '@/screens/TrackerScreen';
import { WarpPlanScreen } from '@/screens/WarpPlanScreen';
import { WovenViewScreen } from '@/screens/WovenViewScreen';
import type { RootStackParamList } from '@/types/navigation';

import { TransitionTouchGuard } from './TransitionTouchGuard';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere on the screen, so it would take strokes and pans.
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme: Theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <TransitionTouchGuard>{children}</TransitionTouchGuard>}
        >
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} options={CANVAS_SCREEN_OPTIONS} />
          <Stack.Screen name="WovenView" component={WovenViewScreen} options={CANVAS_SCREEN_OPTIONS} />
          <Stack.Screen name="WarpPlan" component={WarpPlanScreen} />
          <Stack.Screen name="Project" component={ProjectScreen} />
          <Stack.Screen name="Tracker" component={TrackerScreen} options={CANVAS_SCREEN_OPTIONS} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Navigator>
        <StorageNotices />
        <IncomingFileListener />
      </SheetHost>
    </NavigationContainer>
  );
}
