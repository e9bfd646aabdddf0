export { EventFormScreen as default } from '../../../features/events/event-form-screen';
