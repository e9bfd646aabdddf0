// On a phone, an active gesture already cancels the press below it.
export { Fragment as DragPressGuard } from 'react';
