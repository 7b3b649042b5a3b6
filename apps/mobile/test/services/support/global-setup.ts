export { default as setup } from '../../support/start-server';
export { default as teardown } from '../../support/stop-server';
