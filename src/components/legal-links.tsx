import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { PressableScale } from '@/components/pressable-scale';
import { useShowToast } from '@/components/toast';
import { Size, Spacing } from '@/constants/design';
import { useServices } from '@/services';

export function LegalLinks(): ReactElement | null {
  const { terms, privacy } = useServices().legalUrls;
  if (!terms && !privacy) {
    return null;
  }
  return (
    <View style={styles.links}>
      {terms ? <WebLink label="Terms of Use" url={terms} /> : null}
      {privacy ? <WebLink label="Privacy Policy" url={privacy} /> : null}
    </View>
  );
}

function WebLink({ label, url }: { label: string; url: string }): ReactElement {
  const { links } = useServices();
  const showToast = useShowToast();

  function openPage(): void {
    links.openWebPage(url).catch(() => {
      showToast({ message: `Open ${url} in your browser`, tone: 'neutral' });
    });
  }

  return (
    <PressableScale onPress={openPage} role="link" style={styles.link}>
      <AppText color="neutral" style={styles.label} variant="caption">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Spacing.lg,
  },
  link: { minHeight: Size.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
