import { isTimeZone, toLocalDateTime } from '@planner/core/time/time-zone';
import { FlashList } from '@shopify/flash-list';
import type { RawTimeZone } from '@vvo/tzdb';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/use-services';
import { Card } from '../../ui/card';
import { CardItem, getCardPosition } from '../../ui/card-item';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { scrollProps } from '../../ui/scroll-props';
import { SwitchRow } from '../../ui/switch-row';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { useFormatters, useNowMs, useRegion } from '../time/time-hooks';
import { formatTimeZone, searchTimeZones } from './search-time-zones';
import { useGetSettingsQuery, useUpdateSettingsMutation } from './settings-api';

function TimeZoneRow({ zone, onPress }: { zone: RawTimeZone; onPress: () => void }) {
  const { timeZone } = useRegion();
  const { formatTime } = useFormatters();
  const nowMs = useNowMs();
  const title = formatTimeZone(zone.name);
  if (!isTimeZone(zone.name)) {
    return <Row title={title} subtitle="Update this device to use this time zone." color="secondaryText" />;
  }
  return (
    <Row
      title={title}
      subtitle={`${zone.countryName} · ${zone.alternativeName}`}
      value={formatTime(toLocalDateTime(new Date(nowMs), zone.name).time)}
      isSelected={zone.group.includes(timeZone)}
      onPress={onPress}
    />
  );
}

export function TimeZoneScreen() {
  const { device } = useServices();
  const { data: settings } = useGetSettingsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const [query, setQuery] = useState('');
  const zones = searchTimeZones(query);

  function setAutomatic(isAutomatic: boolean): void {
    const { timeZone } = device.getRegion();
    void updateSettings(isAutomatic ? { isTimeZoneFixed: false, timeZone } : { isTimeZoneFixed: true });
  }

  async function fixTimeZone(timeZone: string): Promise<void> {
    const { error } = await updateSettings({ isTimeZoneFixed: true, timeZone });
    if (error === undefined) {
      router.dismissTo('/settings');
    }
  }

  return (
    <Screen>
      <Stack.Screen options={{ title: 'Time zone' }} />
      <View style={styles.controls}>
        <Card>
          {settings && (
            <SwitchRow
              title="Set automatically"
              subtitle={`Now ${formatTimeZone(settings.timeZone)}`}
              isOn={!settings.isTimeZoneFixed}
              onChange={setAutomatic}
            />
          )}
          <TextField
            label="Find a time zone"
            placeholder="City or country"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </Card>
      </View>
      <FlashList
        {...scrollProps}
        data={zones}
        keyExtractor={({ name }) => name}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <CardItem position={getCardPosition(index, zones.length)}>
            <TimeZoneRow zone={item} onPress={() => void fixTimeZone(item.name)} />
          </CardItem>
        )}
        ListEmptyComponent={
          <EmptyState title="No time zone found" message="Try a larger city nearby, or the country." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.large, paddingTop: spacing.small, paddingBottom: spacing.large },
});
