@tailwind base;
@tailwind components;
@tailwind utilities;

/* In place of Tailwind's pale grey, which lacks contrast. */
@layer base {
  input::placeholder,
  textarea::placeholder {
    color: var(--placeholderTextColor);
  }
}
