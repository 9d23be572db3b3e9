// The functions that a browser test can call inside the page.

export { createInputFile } from '../fakes/createFakeFiles';
export * from '../samples/routes';
export * from '../samples/seedLargeLibrary';
export * from '../samples/simulateSession';
export * from '../simulation/paths';
export * from '../simulation/seedLibrary';
export * from '../simulation/simulateFixes';
export * from './athleteRoutes';
