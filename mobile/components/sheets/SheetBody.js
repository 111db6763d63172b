import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {LIST_GUTTER} from '../../src/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Column, Row} from '../layout/Flex';
import {SheetScrollView} from './SheetScrollView';

/**
 * The title, content and `footer` of a sheet. The message and content scroll when they do not fit.
 * With `hasOwnList`, the sheet is tall and its children do the scrolling.
 */
export function SheetBody({title, message, footer, hasOwnList, onClose, children}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const messageText = Boolean(message) && <AppText tone="secondaryText">{message}</AppText>;
  return (
    <Column
      role="dialog"
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={() => onClose()}
      gap={12}
      style={[styles.body, hasOwnList ? {height: height * 0.85} : {maxHeight: height * 0.85}]}
    >
      <Column style={!hasOwnList && styles.scrollArea}>
        <Row style={styles.titleRow}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <IconButton icon="close" tone="secondaryText" label={t('close')} onPress={onClose} />
        </Row>
        {hasOwnList ? (
          messageText
        ) : (
          <SheetScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
          >
            {messageText}
            {children}
          </SheetScrollView>
        )}
      </Column>
      {hasOwnList && children}
      {footer}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: {flexShrink: 1, paddingHorizontal: LIST_GUTTER, paddingBottom: LIST_GUTTER},
  titleRow: {justifyContent: 'space-between', marginRight: -10, paddingVertical: 3},
  scrollArea: {flexShrink: 1},
  scrollView: {marginHorizontal: -LIST_GUTTER},
  scrollContent: {gap: 12, paddingHorizontal: LIST_GUTTER},
});
