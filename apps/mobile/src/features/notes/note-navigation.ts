import { router } from 'expo-router';

export type NewNoteKind = 'plain' | 'template';

export function openNote(id: string): void {
  router.push({ pathname: '/note/[id]', params: { id } });
}

/** Opens the note at the line that matches `searchText`, or at its start when none does. */
export function openNoteAtMatch(id: string, searchText: string): void {
  router.push({ pathname: '/note/[id]', params: searchText === '' ? { id } : { id, search: searchText } });
}

/** Opens the editor for a note that is created by its first edit. */
export function openNewNote(id: string, kind: NewNoteKind): void {
  router.push({ pathname: '/note/[id]', params: { id, new: kind } });
}
