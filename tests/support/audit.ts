import { STOREFRONT_REF } from './platform';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

export function openAudit(projectRef = STOREFRONT_REF) {
  return renderApp({ href: `/project/${projectRef}/audit` });
}

export async function openAndRunAudit(projectRef = STOREFRONT_REF) {
  const app = await openAudit(projectRef);
  await pressButton('Run audit');
  return app;
}
