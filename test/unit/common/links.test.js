import {findLinkRanges} from '../../../common/links';

test.each([
  ['see https://example.com/guide#setup.', ['https://example.com/guide#setup']],
  ['(http://example.com/a_(b)), then', ['http://example.com/a_(b)']],
  ['HTTPS://EXAMPLE.COM', ['HTTPS://EXAMPLE.COM']],
  ['http://localhost:3000/?q=1&r=2', ['http://localhost:3000/?q=1&r=2']],
  ['[docs](https://example.com/a)', ['https://example.com/a']],
  ['见https://example.com/会议，然后开会', ['https://example.com/会议']],
  [
    'https://a.example https://b.example',
    ['https://a.example', 'https://b.example'],
  ],
  ['example.com, README.md and me@example.com', []],
  ['ftp://example.com file:///notes minuted://new', []],
  ['https:// and http://', []],
])('the links of %s are %j', (text, expectedUrls) => {
  const ranges = findLinkRanges(text);
  expect(ranges.map(range => range.url)).toEqual(expectedUrls);
  expect(ranges.map(({start, end}) => text.slice(start, end))).toEqual(
    expectedUrls,
  );
});
