import { Router } from 'express';

import type { FakeSubscriptions } from './FakeSubscriptions.ts';
import type { FakePlan } from './merchantAccount.ts';

function renderApprovalPage(token: string, { name, price }: FakePlan) {
  const priceText = Number(price.value).toLocaleString('en-US', {
    style: 'currency',
    currency: price.currency_code,
  });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake PayPal</title>
<style>
  body { margin: 0; background: #fff; color: #001435; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 32px 24px; text-align: center; }
  h1 { margin: 0; color: #003087; font-size: 26px; }
  h2 { margin: 0; font-size: 20px; }
  p { margin: 4px 0 0; color: #545d68; }
  section { margin: 28px 0; padding: 24px; border: 1px solid #dbdde0; border-radius: 12px; }
  button { width: 100%; min-height: 48px; margin-bottom: 8px; border: 0; border-radius: 24px;
    background: none; color: #003087; font: inherit; font-weight: 600; cursor: pointer; }
  button:first-child { background: #003087; color: #fff; }
</style>
<main>
  <h1>Fake PayPal</h1>
  <p>For development. No money is charged.</p>
  <section><h2>${name}</h2><p>${priceText} every month</p></section>
  <form method="post">
    <button formaction="/approvals/${token}/approve">Agree and subscribe</button>
    <button formaction="/approvals/${token}/approve?payment=declined">Use a declined card</button>
    <button formaction="/approvals/${token}/cancel">Cancel and return</button>
  </form>
</main>
</html>`;
}

/** Simulates a redirect. An iframe cannot report its navigation, so it posts `url` to its parent. */
function renderRedirectPage(url: string) {
  return `<!doctype html>
<script>
  const url = ${JSON.stringify(new URL(url))};
  parent.postMessage({ type: 'navigation', url }, '*');
  if (parent === window) location.replace(url);
</script>`;
}

/** The page where a buyer approves a subscription or a plan change. */
export function createApprovalRouter(subscriptions: FakeSubscriptions) {
  const router = Router();

  router.get('/:token', ({ params: { token } }, response) => {
    response.send(renderApprovalPage(token, subscriptions.requireApproval(token).plan));
  });

  router.post('/:token/approve', async ({ params: { token }, query }, response) => {
    const { returnUrl, subscriptionId } = subscriptions.requireApproval(token);
    await subscriptions.grantApproval(token, { isPaymentDeclined: query.payment === 'declined' });
    response.send(renderRedirectPage(`${returnUrl}?subscription_id=${subscriptionId}`));
  });

  router.post('/:token/cancel', ({ params: { token } }, response) => {
    const { cancelUrl } = subscriptions.requireApproval(token);
    response.send(renderRedirectPage(`${cancelUrl}?ba_token=${token}`));
  });

  return router;
}
