import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner, Column, Row, Text, Touchable } from '@/components';
import { useServices } from '@/runtime/hooks';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';
import { providerButtonColors } from '@/theme/providerColors';

import { ProviderLogo } from './ProviderLogo';
import { useProviderSignIn } from './signInMutations';
import { useSignInErrorMessage } from './useSignInErrorMessage';

/** The branded button of each configured provider, over an "or" rule. */
export function ProviderButtons(): ReactNode {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { scheme } = useTheme();
  const { providers } = useServices().socialSignIn;
  const signIn = useProviderSignIn();
  const getErrorMessage = useSignInErrorMessage();

  if (providers.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      {signIn.isError && (
        <Banner tone="error" icon={TriangleAlert} message={getErrorMessage(signIn.error)} />
      )}
      {providers.map((provider) => {
        const { background, border, text } = providerButtonColors[provider][scheme];
        const isPending = signIn.isPending && signIn.variables === provider;
        return (
          <Touchable
            key={provider}
            aria-label={t(`signIn.${provider}`)}
            aria-busy={isPending}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(provider)}
            style={[styles.button, { backgroundColor: background, borderColor: border }]}
          >
            {isPending ? (
              <ActivityIndicator color={text} />
            ) : (
              <ProviderLogo provider={provider} color={text} />
            )}
            <Text variant="bodyStrong" align="center" style={[styles.label, { color: text }]}>
              {t(`signIn.${provider}`)}
            </Text>
          </Touchable>
        );
      })}
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="small" color="textMuted">
          {t('signIn.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
