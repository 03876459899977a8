import {File, Paths} from 'expo-file-system';

/** Stands for the system share sheet. A test can make it resolve to `{success: false}`. */
export const mockShareSheet = jest.fn(async () => ({success: true}));

async function open({failOnCancel = true, ...options}) {
  if (options.url) {
    options.urls = [options.url];
  }
  for (const url of options.urls ?? []) {
    if (!url.startsWith(Paths.cache.uri) || !new File(url).exists) {
      throw new Error(`Failed to find configured root that contains ${url}`);
    }
  }
  const result = await mockShareSheet(options);
  if (!result.success && failOnCancel) {
    throw new Error('User did not share');
  }
  return result.success ? result : {...result, dismissedAction: true};
}

export default {open: jest.fn(open)};
