import { importTestFiles } from '../../support/import-files.ts';

/** Every device imports the same files, so the items' ids collide. */
export const importOperations = {
  importNotes: (client) => importTestFiles(client, 'markdown', { 'Trip.md': 'Passport\nTickets\nCharger' }),
  importTasks: (client) =>
    importTestFiles(client, 'todoist', { 'Home.csv': 'TYPE,CONTENT,INDENT\ntask,Pay rent,1\ntask,Log in,2' }),
};
