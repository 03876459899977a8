import {escape} from 'es-toolkit';
import {sendPage} from './page.js';
import {PRIVACY_PAGE} from './privacy.js';
import {TERMS_PAGE} from './terms.js';

const PAGES = [TERMS_PAGE, PRIVACY_PAGE];

export async function pageRoutes(server) {
  const email = escape(server.config.supportEmail);
  const contactSection = [
    'Contact',
    `<p>Write to <a href="mailto:${email}">${email}</a>.</p>`,
  ];

  for (const page of PAGES) {
    server.get(page.href, async (request, reply) =>
      sendPage(reply, {
        ...page,
        sections: [...page.sections, contactSection],
        links: PAGES.map(link => ({...link, isCurrent: link === page})),
      }),
    );
  }
}
