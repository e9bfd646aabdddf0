import { useState } from 'react';
import { Row } from '../../ui/row';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '../settings/settings-api';
import { DateTimePicker } from '../time/date-time-picker';
import { useFormatters } from '../time/time-hooks';

const TITLE = 'Summary time';

export function SummaryTimeRow() {
  const time = useGetSettingsQuery().data?.morningSummaryTime;
  const [updateSettings] = useUpdateSettingsMutation();
  const { formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (time === undefined) {
    return <Row title={TITLE} />;
  }
  return (
    <>
      <Row title={TITLE} value={formatTime(time)} hasChevron onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={TITLE}
          value={time}
          onSelect={(morningSummaryTime) => void updateSettings({ morningSummaryTime })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
