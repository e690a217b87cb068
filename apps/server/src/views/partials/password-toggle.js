// The button stays hidden where JavaScript is disabled. The block keeps the constants local.
{
  const [input, button] = document.currentScript.parentElement.children;
  button.hidden = false;
  button.addEventListener('click', () => {
    const shouldShow = input.type === 'password';
    input.type = shouldShow ? 'text' : 'password';
    button.textContent = shouldShow ? button.dataset.hide : button.dataset.show;
  });
}
