import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useListConnectionsQuery } from './connections-api';
import { PROVIDER_LABELS, PROVIDERS } from './providers';
import { useConnectCalendar } from './use-connect-calendar';

/** The schedule of a day without events. It offers the providers until one is connected. */
export function EmptySchedule() {
  const { data: connections } = useListConnectionsQuery();
  const { connectCalendar } = useConnectCalendar();
  return (
    <Card>
      <Row title="Nothing scheduled" color="secondaryText" />
      {connections?.length === 0 && (
        <View style={styles.offer}>
          <Text variant="caption" color="secondaryText">
            Connect a calendar to see its events here.
          </Text>
          <ChipGroup>
            {PROVIDERS.map((provider) => (
              <Chip
                key={provider}
                variant="tinted"
                label={PROVIDER_LABELS[provider]}
                accessibilityLabel={`Connect ${PROVIDER_LABELS[provider]}`}
                onPress={() => connectCalendar(provider)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.large, paddingTop: spacing.medium, paddingBottom: spacing.small },
});
