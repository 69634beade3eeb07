/**
 * Runs in the page. Returns a description of each uncovered control that has no role, has no
 * accessible name, or is smaller than `minSize`.
 */
function auditControls(minSize) {
  const problems = [];
  for (const element of document.querySelectorAll('button, input, [tabindex="0"]')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const name = element.getAttribute('aria-label') || element.textContent.trim();
    const { offsetWidth: width, offsetHeight: height } = element;

    if (!element.matches('button, input, [role]')) problems.push(`"${name}" has no role`);
    if (!name) problems.push(`A ${width}×${height} control has no name`);
    if (Math.min(width, height) < minSize) problems.push(`"${name}" is ${width}×${height}`);
  }
  return problems;
}

module.exports = { auditControls };
