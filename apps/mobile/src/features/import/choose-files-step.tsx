import { parseImport } from '@planner/core/import/parse-import';
import { StyleSheet, View } from 'react-native';
import type { FilePicker } from '../../platform/file-picker/file-picker';
import { useServices } from '../../platform/use-services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ConnectTodoistSection } from './connect-todoist-section';
import type { SourceOption } from './source-options';
import { StepFooter } from './step-footer';
import type { ImportLoader } from './use-import-flow';

interface ChooseFilesStepProps {
  option: SourceOption;
  errorMessage?: string;
  onLoad: (load: ImportLoader) => void;
}

export function ChooseFilesStep({ option, errorMessage, onLoad }: ChooseFilesStepProps) {
  const { filePicker } = useServices();

  function loadPickedFiles(pick: FilePicker['pickDirectory']): void {
    onLoad(async (options) => {
      try {
        const files = await pick(options.signal);
        return files === null ? null : await parseImport({ source: option.source, files, ...options });
      } finally {
        filePicker.deleteCopies();
      }
    });
  }

  const footer = (
    <StepFooter>
      <Button label="Choose files" onPress={() => loadPickedFiles(filePicker.pickFiles)} />
      {option.canPickDirectory && (
        <Button
          label="Choose a folder"
          variant="secondary"
          onPress={() => loadPickedFiles(filePicker.pickDirectory)}
        />
      )}
    </StepFooter>
  );
  return (
    <FormScreen title={option.name} footer={footer}>
      {errorMessage !== undefined && (
        <View style={styles.banner}>
          <Banner tone="error" message={errorMessage} />
        </View>
      )}
      {option.source === 'todoist' && <ConnectTodoistSection onLoad={onLoad} />}
      <SectionHeader title="Get your files" />
      <Card>
        {option.instructions.map((instruction, index) => (
          <Row
            key={instruction}
            title={instruction}
            leading={
              <Text variant="headline" color="secondaryText">
                {index + 1}
              </Text>
            }
          />
        ))}
      </Card>
      <Text variant="caption" color="secondaryText" style={styles.footnote}>
        Files are read on this device. You see a preview before anything is added, and importing twice never
        makes copies.
      </Text>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.small },
  footnote: { paddingHorizontal: spacing.tiny, paddingTop: spacing.medium },
});
