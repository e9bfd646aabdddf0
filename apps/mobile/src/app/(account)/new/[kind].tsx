export { NewItemRedirect as default } from '../../../features/shortcuts/new-item-redirect';
