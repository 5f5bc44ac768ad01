export { assignTours } from './assignTours';
export { cancelTour } from './cancelTour';
export { deleteRoute } from './deleteRoute';
export { estimateRoute } from './estimateRoute';
export { listDeviceSyncTimes } from './listDeviceSyncTimes';
export { saveRoute } from './saveRoute';
