import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { radius, spacing, useColors } from '@/theme';

import { IconButton } from './Button';
import { Gradient } from './Gradient';
import type { IconName } from './Icon';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderAction` elements. */
  actions?: ReactNode;
  /** Content on the gradient, below the title. */
  children?: ReactNode;
}

/** The gradient header. With `backButton` it has the smaller title of a pushed screen. */
export function Header({
  title,
  subtitle,
  actions,
  children,
  backButton,
}: HeaderProps & { backButton?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <View style={styles.titleRow}>
        {backButton ? <View style={styles.backButton}>{backButton}</View> : null}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={backButton ? 'screenTitle' : 'tabTitle'}
            color="onPrimary"
            numberOfLines={3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text color="onPrimaryMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </Gradient>
  );
}

export function StackHeader(props: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      backButton={
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onPrimary"
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}

interface HeaderActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  /** A count at the corner. Screen readers skip it, so `label` must include it. */
  badge?: string;
}

export function HeaderAction({ badge, ...props }: HeaderActionProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <IconButton {...props} color="onPrimary" backgroundColor="primaryOverlay" />
      {badge ? (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onPrimary }]}>
          <Text variant="badge" color="primary" maxFontSizeMultiplier={1.2} isCentered>
            {badge}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.sm },
  titles: { flex: 1 },
  badge: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});
