export const DEV_PORTS = { api: 8000, phone: 8081, preview: 8082, printer: 8083 };
export const TEST_PORTS = { api: 19000, preview: 19001, printer: 19002 };
