export const E2E_PREVIEW_PORT = 8091;
export const E2E_SERVER_PORT = 8090;
