import { getLoopbackUrl } from '../../dev/ports';

/** Lets two checkouts run the integration tests at once. */
const PORT_OFFSET = Number(process.env.TEST_PORT_OFFSET ?? 0);

export const INTEGRATION_BACKEND = {
  databaseName: `lanecall_test_integration_${PORT_OFFSET}`,
  ports: { api: 8200 + PORT_OFFSET, platforms: 8201 + PORT_OFFSET },
};

export const API_URL = getLoopbackUrl(INTEGRATION_BACKEND.ports.api);
