import { createCaption, createElement } from './controls.js';
import { createHubSection } from './hub-section.js';

const REFRESH_INTERVAL_MS = 1000;
const LINK_PATTERN = /(https?:\/\/\S+)/;

const errorMessage = document.getElementById('error');
const sectionsBySerial = new Map();
let renderedMailCount;

async function sendRequest(method, path, body) {
  try {
    const response = await fetch(`api/${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    errorMessage.textContent = response.ok ? '' : reply.message;
    if (response.ok) renderState(reply);
  } catch (error) {
    errorMessage.textContent = `The simulator does not answer (${error.message}). Is npm run dev running?`;
  }
}

function createMailArticle({ to, subject, text }) {
  const parts = text
    .split(LINK_PATTERN)
    .map((part) =>
      LINK_PATTERN.test(part) ? createElement('a', { href: part, target: '_blank' }, part) : part,
    );
  return createElement(
    'article',
    {},
    createElement('strong', {}, subject),
    createCaption(`To ${to}`),
    createElement('p', { className: 'mail-text' }, ...parts),
  );
}

function renderMails(mails) {
  if (mails.length === renderedMailCount) return;
  renderedMailCount = mails.length;
  const articles = mails.toReversed().map(createMailArticle);
  const children = articles.length > 0 ? articles : [createCaption('No mail yet.')];
  document.getElementById('mails').replaceChildren(...children);
}

function addHubSection(hub) {
  const section = createHubSection(hub, sendRequest);
  sectionsBySerial.set(hub.serial, section);
  document.getElementById('hubs').append(section.element);
  return section;
}

function renderState({ appUrl, hubs, mails }) {
  document.getElementById('app-link').href = appUrl;
  for (const hub of hubs) {
    const section = sectionsBySerial.get(hub.serial) ?? addHubSection(hub);
    section.update(hub);
  }
  renderMails(mails);
}

async function pollState() {
  await sendRequest('GET', 'state');
  setTimeout(pollState, REFRESH_INTERVAL_MS);
}

await pollState();
