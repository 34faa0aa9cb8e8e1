import { MessageStore } from './MessageStore';

test('listMessages returns the messages of one recipient, newest first', () => {
  const store = new MessageStore();
  store.addMessage({ channel: 'sms', to: '+4915100000001', text: 'First' });
  store.addMessage({ channel: 'sms', to: '+4915100000002', text: 'Other' });
  store.addMessage({ channel: 'sms', to: '+4915100000001', text: 'Second' });

  expect(store.listMessages('+4915100000001').map((message) => message.text)).toEqual(['Second', 'First']);
});
