import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { TITLE_COLLAPSE_OFFSET } from '@/components/ui/CollapsingHeader';
import { HeaderBackground } from '@/components/ui/HeaderBackground';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useOpenSheet } from '@/contexts/SheetContext';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/layout';
import { MAX_CONTROL_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';

import { AddMenuSheet } from './AddMenuSheet';
import { CollapsingTitle, type TitleVariant } from './CollapsingTitle';

/** Manrope ExtraBold's average character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
const CONTROLS_WIDTH = 2 * (SCREEN_MARGIN + MIN_TOUCH_SIZE + SPACING.md);

/** Returns the largest variant in which `title` fits on one line. */
function getTitleVariant(title: string, availableWidth: number): TitleVariant {
  const maxFontSize = availableWidth / (title.length * CHARACTER_WIDTH_RATIO);
  return (
    (['title', 'subtitle'] as const).find((variant) => TYPOGRAPHY[variant].fontSize <= maxFontSize) ??
    'heading'
  );
}

/** The fixed bar over the list. Its title shrinks and its background appears as the list scrolls. */
export function LibraryHeader({ view }: { view: LibraryView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const { items, selection, scrollOffset } = view;
  const folder = view.folderPath.at(-1);
  const title = folder?.name ?? t('library.title');
  const titleWidth =
    (width - insets.left - insets.right - CONTROLS_WIDTH) / Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const selectedCount = selection.selectedItems.length;
  const isAllSelected = selectedCount > 0 && selectedCount === items.length;

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, TITLE_COLLAPSE_OFFSET], [0, 1], 'clamp'),
  }));

  function openAddMenu(): void {
    // Search results would hide the new item.
    view.search.setQuery('');
    openSheet(<AddMenuSheet folderId={view.folderId} onFolderCreated={view.revealItem} />);
  }

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <HeaderBackground />
      </Animated.View>
      {selection.selectedIds ? (
        <View style={styles.bar}>
          <CollapsingTitle
            title={t('library.selection.title', { count: selectedCount })}
            variant="heading"
            scrollOffset={scrollOffset}
          />
          <Pill
            label={t(isAllSelected ? 'library.selection.deselectAll' : 'library.selection.selectAll')}
            onPress={() => selection.selectItems(isAllSelected ? [] : items)}
          />
          <Button label={t('common.done')} size="small" onPress={selection.endSelection} />
        </View>
      ) : (
        <View style={[styles.bar, folder && styles.folderBar]}>
          {folder && <BackButton onPress={() => view.openFolder(folder.parentId)} />}
          <CollapsingTitle
            title={title}
            variant={getTitleVariant(title, titleWidth)}
            scrollOffset={scrollOffset}
          />
          {!folder && (
            <IconButton
              icon={Settings}
              label={t('library.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          )}
          <IconButton icon={Plus} label={t('common.add')} variant="primary" onPress={openAddMenu} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  folderBar: { gap: SPACING.md },
});
