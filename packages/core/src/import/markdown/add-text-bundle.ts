import { type } from 'arktype';
import type { ImportCollector } from '../create-import-collector.ts';
import type { NoteDraft } from '../note-draft.ts';
import { parseJson, requireValid } from '../values/parse-json.ts';
import { readInstant } from '../values/resolve-timestamp.ts';

const bearMetadataSchema = type({
  'uniqueIdentifier?': 'string <= 200 | null',
  'creationDate?': 'string | null',
  'modificationDate?': 'string | null',
  'archived?': 'number | boolean | null',
  'trashed?': 'number | boolean | null',
  'encrypted?': 'number | boolean | null',
});
const infoFileSchema = type({ 'net.shinyfrog.bear?': bearMetadataSchema });

type BearMetadata = typeof bearMetadataSchema.infer;

/** The files of one .textbundle directory, which can arrive in any order. */
export interface TextBundle {
  name: string;
  note?: NoteDraft;
  metadata?: BearMetadata;
}

export function parseBundleMetadata(infoJson: string): BearMetadata | undefined {
  return requireValid(infoFileSchema(parseJson(infoJson)))['net.shinyfrog.bear'];
}

export async function addTextBundle(
  { name, note, metadata = {} }: TextBundle,
  collector: ImportCollector,
): Promise<void> {
  // Bear keeps trashedDate after a restore and can leave archivedDate unset, so only the flags count.
  if (metadata.trashed || metadata.encrypted) {
    const reason = metadata.trashed ? 'In Bear’s trash' : 'Encrypted in Bear';
    collector.result.skipped.push({ title: note?.title ?? name, reason });
  } else if (note !== undefined) {
    await collector.addNoteDraft({
      ...note,
      importKey: metadata.uniqueIdentifier ? `markdown:bear:${metadata.uniqueIdentifier}` : note.importKey,
      archived: Boolean(metadata.archived) || note.archived,
      createdAt: readInstant(metadata.creationDate ?? '', collector, note.warnings) ?? note.createdAt,
      editedAt: readInstant(metadata.modificationDate ?? '', collector, note.warnings) ?? note.editedAt,
    });
  }
}
