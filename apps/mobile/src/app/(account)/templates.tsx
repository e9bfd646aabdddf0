export { TemplatesScreen as default } from '../../features/notes/templates-screen';
