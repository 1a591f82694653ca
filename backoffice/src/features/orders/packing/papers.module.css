@page a4 {
  size: A4;
  margin: 14mm;
}
@page label {
  size: 100mm 150mm;
  margin: 0;
}

/* Black on white in either scheme: a thermal printer has no grey. */
.a4,
.label {
  display: flex;
  flex-direction: column;
  margin: 0 auto 16px;
  background: #fff;
  color: #000;
  font-size: 11pt;
  line-height: 1.3;
  overflow-wrap: anywhere;
  & h2 {
    margin: 0;
    font-size: 20pt;
  }
  & small {
    display: block;
    font-size: 9pt;
  }
  & strong {
    display: block;
    font-size: 14pt;
  }
}
.a4 {
  page: a4;
  gap: 7mm;
  width: 210mm;
  padding: 14mm;
  & svg {
    width: 65mm;
    height: 14mm;
  }
}
.label {
  page: label;
  width: 100mm;
  min-height: 150mm;
  padding: 2mm 5mm;
  & > div {
    padding: 3mm 0;
  }
  & > div + div {
    border-top: 0.5mm solid;
  }
  & svg {
    width: 100%;
    height: 26mm;
  }
}
.recipient {
  flex: 1;
}
.ends {
  display: flex;
  justify-content: space-between;
  gap: 5mm;
}
.barcode {
  margin: 0;
  font-size: 13pt;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-align: center;
}
.lines {
  border-collapse: collapse;
  & tr {
    border-bottom: 0.2mm solid;
    break-inside: avoid;
  }
  & :is(th, td) {
    padding: 2mm 4mm 2mm 0;
    text-align: start;
    overflow-wrap: normal;
  }
  & :is(th, td):last-child {
    padding-right: 0;
    font-weight: 600;
    text-align: end;
  }
}

@media print {
  :root {
    color-scheme: light;
  }
  :root body {
    background: none;
  }
  .toolbar.toolbar {
    display: none;
  }
  .a4,
  .label {
    margin: 0;
  }
  .a4 {
    width: auto;
    padding: 0;
  }
  .a4 + .a4,
  .label + .label {
    break-before: page;
  }
}
