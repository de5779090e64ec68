#let given = sys.inputs
#let navy = rgb("#1a237e")
#let grey = rgb("#475569")
#let modern = given.template == "modern"
#let plain = given.template == "plain"
#let ink = if plain { black } else { navy }

// Text that begins in a right-to-left script must be laid out from the right.
#let theirs(words, ..style) = text(
  dir: if words.contains(regex("^\\P{L}*[\\p{Arabic}\\p{Hebrew}]")) { rtl } else { ltr },
  ..style,
  words,
)

#let fitted(words, size, ..style) = {
  let length = words.clusters().len()
  let scale = if length > 80 { 0.5 } else if length > 36 { 0.7 } else { 1 }
  theirs(words, size: size * scale, ..style)
}

#let frame = if modern {
  place(left, rect(width: 42mm, height: 100%, fill: navy))
  place(left, dx: 42mm, rect(width: 3mm, height: 100%, fill: rgb("#d97706")))
} else if not plain {
  rect(width: 100% - 20mm, height: 100% - 20mm, stroke: 3pt + navy, inset: 2.5mm,
    rect(width: 100%, height: 100%, stroke: 0.6pt + navy))
}

#set document(title: "Certificate: " + given.courseTitle, author: given.companyName)
#set page(paper: "a4", flipped: true, background: frame,
  margin: (y: 26mm, right: 28mm, left: if modern { 66mm } else { 28mm }))
#set text(size: 14pt, fill: grey, font: (
  "Noto Sans", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans SC", "Noto Sans KR",
  "Noto Sans Devanagari", "Noto Sans Bengali", "Noto Sans Tamil", "Noto Sans Thai",
))
#set align(if modern { left } else { center })
#set par(spacing: 9mm)

#fitted(given.companyName, 17pt)

#text(size: 34pt, weight: "bold", fill: ink)[Certificate of completion]
#v(1fr)
This certifies that

#fitted(given.holderName, 36pt, fill: rgb("#0f172a"))

has completed the course

#fitted(given.courseTitle, 26pt, fill: ink)
#v(1fr)
#text(size: 12pt)[Issued #given.issuedOn #h(14mm) Serial #given.serial]
