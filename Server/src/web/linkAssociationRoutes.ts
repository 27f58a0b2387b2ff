import type { Router } from 'express';

import { TAG_CODE_LENGTH } from '@tapsake/data/tags/tagCode';

import type { ServerContext } from '../context.ts';

const APP_BUNDLE_ID = 'app.tapsake';

/** These files let iOS and Android open a tag's URL in the app. */
export function registerLinkAssociationRoutes(router: Router, { config }: ServerContext): void {
  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const appIDs = [`${config.appleTeamId}.${APP_BUNDLE_ID}`];
    const components = [
      { '/': `/t/${'?'.repeat(TAG_CODE_LENGTH)}` },
      { '/': '/setup' },
      { '/': '/open/*' },
    ];
    response.json({ applinks: { details: [{ appIDs, components }] } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const target = {
      namespace: 'android_app',
      package_name: APP_BUNDLE_ID,
      sha256_cert_fingerprints: config.androidCertFingerprints,
    };
    response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });
}
