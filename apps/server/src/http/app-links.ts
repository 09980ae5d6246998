import { API_PREFIX } from '@home-energy/core/api/endpoint';
import type { FastifyInstance } from 'fastify';
import type { AppSettings } from '../runtime/runtime.ts';

const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the files by which iOS and Android let the phone app open this server's links. */
export function registerAppLinkRoutes(http: FastifyInstance, settings: AppSettings): void {
  const { iosAppId, androidApp } = settings;

  if (iosAppId) {
    const components = [{ '/': `${API_PREFIX}/*`, exclude: true }, { '/': '*' }];
    http.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
      webcredentials: { apps: [iosAppId] },
    }));
  }

  if (androidApp) {
    http.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ]);
  }
}
