const POLL_INTERVAL_MS = 1000;
const CHANNEL_LABELS = { email: 'E-mail', sms: 'SMS', push: 'Push' };

const filterForm = document.querySelector('#filter');
const messageList = document.querySelector('#messages');
const messageTemplate = document.querySelector('#message-template');
const renderedKeys = new Set();

function linkifyText(text) {
  return text.split(/(https?:\/\/\S*[\w/-])/).map((part, index) => {
    const isUrl = index % 2 === 1;
    return isUrl ? Object.assign(document.createElement('a'), { href: part, target: '_blank', text: part }) : part;
  });
}

function renderCodeButton(button, message) {
  const code = message.channel === 'email' && message.text.match(/(?<!\S)\d{6}(?![\w/])/)?.[0];
  if (!code) return button.remove();
  button.querySelector('strong').textContent = code;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(code);
    button.querySelector('span').textContent = 'Copied';
  });
}

function renderMessage(message) {
  const article = messageTemplate.content.firstElementChild.cloneNode(true);
  article.dataset.channel = message.channel;
  article.querySelector('.channel').textContent = CHANNEL_LABELS[message.channel];
  article.querySelector('.to').textContent = message.to;
  article.querySelector('time').textContent = new Date(message.receivedAt).toLocaleTimeString();
  article.querySelector('h2').textContent = message.subject;
  article.querySelector('.text').append(...linkifyText(message.text.trim()));
  article.querySelector('.attachments').textContent = message.attachmentNames.join(', ');
  renderCodeButton(article.querySelector('.code'), message);
  if (message.html) article.querySelector('iframe').srcdoc = message.html;
  else article.querySelector('details').remove();
  return article;
}

function applyFilter() {
  const channel = filterForm.elements.channel.value;
  const articles = [...messageList.children];
  for (const article of articles) article.hidden = channel !== '' && article.dataset.channel !== channel;
  document.querySelector('#empty').hidden = articles.some((article) => !article.hidden);
}

async function pollMessages() {
  const response = await fetch('/api/messages').catch(() => null);
  document.querySelector('#offline').hidden = response !== null;
  const messages = response ? await response.json() : [];
  for (const message of messages.reverse()) {
    // Ids restart with the server, so the time is part of the key.
    const key = `${message.id}:${message.receivedAt}`;
    if (!renderedKeys.has(key)) messageList.prepend(renderMessage(message));
    renderedKeys.add(key);
  }
  applyFilter();
  setTimeout(pollMessages, POLL_INTERVAL_MS);
}

filterForm.addEventListener('change', applyFilter);
pollMessages();
