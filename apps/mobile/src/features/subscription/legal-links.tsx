import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { useOpenLegalPageMutation } from './subscription-api';

export function LegalLinks() {
  const [openLegalPage] = useOpenLegalPageMutation();
  return (
    <View style={styles.links}>
      <TextButton label="Terms of Use" color="secondaryText" onPress={() => void openLegalPage('termsUrl')} />
      <TextButton
        label="Privacy Policy"
        color="secondaryText"
        onPress={() => void openLegalPage('privacyUrl')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.large },
});
