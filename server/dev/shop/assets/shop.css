* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1200px;
  margin: auto;
  padding: 0 clamp(20px, 4vw, 48px);
  background: #faf7f1;
  color: #2c2a24;
  font:
    17px/1.55 system-ui,
    sans-serif;
}

h1,
h2,
h3,
.wordmark {
  font-family: Georgia, serif;
  font-weight: 400;
}

h1 {
  font-size: clamp(36px, 4.6vw, 58px);
  letter-spacing: -0.02em;
  line-height: 1.08;
}

h2 {
  margin-bottom: 24px;
  font-size: 32px;
}

h3 {
  font-size: 21px;
}

p,
footer {
  color: #655f52;
}

a {
  color: inherit;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

img {
  display: block;
  width: 100%;
  border-radius: 4px;
}

article img {
  margin-bottom: 14px;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 24px 0;
}

nav {
  display: flex;
  gap: clamp(14px, 3vw, 32px);
  font-size: 15px;
}

section {
  margin-bottom: 72px;
}

footer {
  padding: 28px 72px 32px 0;
  border-top: 1px solid #e2dbcb;
  font-size: 14px;
}

.wordmark {
  font-size: clamp(21px, 3vw, 27px);
}

.hero,
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 32px;
}

.hero {
  align-items: center;
}

.hero > div {
  display: grid;
  gap: 20px;
  justify-items: start;
}

.overline {
  color: #8a5426;
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.button {
  padding: 13px 26px;
  border-radius: 4px;
  background: #35483a;
  color: #ffffff;
  font-size: 16px;
}
