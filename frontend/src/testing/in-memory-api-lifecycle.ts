import { inMemoryApi, resetInMemoryApi } from "../../../dev/in-memory-api/server";

beforeAll(() => inMemoryApi.listen({ onUnhandledRequest: "error" }));
beforeEach(resetInMemoryApi);
afterAll(() => inMemoryApi.close());
