export * from './layout';
export * from './palettes';
export * from './routeNames';
export * from './typeScale';
