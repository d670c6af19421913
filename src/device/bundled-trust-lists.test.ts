import { bundledTrustListSources } from './bundled-trust-lists';

const mockLoadedCountries = [];

function mockLoadList(country) {
  mockLoadedCountries.push(country);
  return { country };
}

jest.mock('../../assets/trust-lists/it.json', () => mockLoadList('IT'), { virtual: true });
jest.mock('../../assets/trust-lists/ro.json', () => mockLoadList('RO'), { virtual: true });

test('loads the snapshot of each source when it is first requested', async () => {
  const [italianSource, romanianSource] = bundledTrustListSources;
  expect(await italianSource.loadSnapshot()).toEqual({ country: italianSource.country });
  expect(mockLoadedCountries).toEqual(['IT']);
  expect(await romanianSource.loadSnapshot()).toEqual({ country: romanianSource.country });
});
