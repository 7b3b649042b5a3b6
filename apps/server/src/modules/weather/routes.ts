import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';

export function registerWeatherRoutes(_app: App, _dependencies: Dependencies): void {
  // TODO
}
