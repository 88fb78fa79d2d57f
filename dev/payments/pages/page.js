const KINDS = {
  card: { route: '/dev/cards', samples: 'cards' },
  bank: { route: '/dev/pages/bank', samples: 'banks' },
};

const form = document.querySelector('form');
const inputs = [...form.querySelectorAll('input')];
const submit = form.querySelector('button');
const formError = document.getElementById('form-error');
const { kind } = form.dataset;

const inFours = (digits) => digits.match(/.{1,4}/g).join(' ');
const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

function showError(input, message) {
  input.ariaInvalid = String(Boolean(message));
  document.getElementById(`${input.id}-error`).textContent = message;
}

/** Focus alone brings only the box into view, and not the label and the error around it. */
function goTo(input) {
  input.focus();
  input.closest('.field').scrollIntoView({ block: 'nearest' });
}

function checkFields() {
  for (const input of inputs) showError(input, input.validity.valid ? '' : input.dataset.error);
  const firstInvalid = form.querySelector('input:invalid');
  if (firstInvalid) goTo(firstInvalid);
  return !firstInvalid;
}

async function send() {
  const { number } = form.elements;
  const response = await fetch(KINDS[kind].route, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      number: number.value,
      account: new URLSearchParams(location.search).get('account'),
    }),
  });
  const answer = await response.json();
  if (!response.ok) {
    showError(number, answer.fields?.number ?? answer.message);
    return goTo(number);
  }

  const message = JSON.stringify({ type: kind, ...answer });
  // Android's bridge refuses a second argument, and a browser needs one to reach another origin.
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

function fillWith(number) {
  for (const input of inputs) input.value = input.dataset.sample ?? inFours(number);
  checkFields();
  submit.focus();
}

function sampleButton({ number, label }) {
  const button = element('button', { className: 'sample', onclick: () => fillWith(number) });
  button.append(element('strong', { textContent: label }), element('span', { textContent: inFours(number) }));
  return button;
}

// A number pad has no space or slash. Only typing at the end is tidied, so the cursor never jumps.
function tidyWhileTyping({ target: input, inputType }) {
  if (kind !== 'card' || inputType !== 'insertText' || input.selectionEnd < input.value.length) return;
  if (input.id === 'number') input.value = input.value.replace(/(\d{4})(?=\d)/g, '$1 ');
  if (input.id === 'expiry') input.value = input.value.replace(/^(0[1-9]|1[0-2])(?=\d)/, '$1 / ');
}

form.addEventListener('input', tidyWhileTyping);
form.addEventListener('input', ({ target }) => showError(target, ''));
form.addEventListener('submit', async (event) => {
  event.preventDefault();
  formError.textContent = '';
  if (!checkFields()) return;
  submit.disabled = true;
  try {
    await send();
  } catch {
    formError.textContent = 'We can’t connect right now. Check your signal and try again.';
  }
  submit.disabled = false;
});
submit.disabled = false;

const guide = await (await fetch('/dev/guide')).json();
document.getElementById('samples').append(...guide[KINDS[kind].samples].map(sampleButton));
