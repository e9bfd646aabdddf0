import { router, useLocalSearchParams } from 'expo-router';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { ImportFlow } from './import-flow';
import { SOURCE_OPTIONS } from './source-options';

export function ImportScreen() {
  const { source } = useLocalSearchParams<{ source?: string }>();
  const option = SOURCE_OPTIONS.find(({ id }) => id === source);
  if (option !== undefined) {
    return <ImportFlow key={option.id} option={option} />;
  }
  return (
    <FormScreen title="Import">
      <SectionHeader title="Import from" />
      <Card>
        {SOURCE_OPTIONS.map(({ id, name, description }) => (
          <Row
            key={id}
            title={name}
            subtitle={description}
            hasChevron
            onPress={() => router.push({ pathname: '/import', params: { source: id } })}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
