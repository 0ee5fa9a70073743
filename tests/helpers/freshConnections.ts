// A test can keep its worker busy for longer than an emulator keeps an idle connection, and the
// next request on that connection would then fail. So none is used twice.
const nodeFetch = fetch;

globalThis.fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set("Connection", "close");
  return nodeFetch(url, { ...init, headers });
};
