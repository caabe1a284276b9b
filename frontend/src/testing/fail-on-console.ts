import { format } from "node:util";

const unexpectedMessages: string[] = [];

// A test that expects a message takes it with jest.mocked(console.warn).mockImplementationOnce.
beforeEach(() => {
  for (const level of ["error", "warn"] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      unexpectedMessages.push(`console.${level}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
