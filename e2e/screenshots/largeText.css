/* Doubles text but not spacing, as a phone's text size setting does. */
#root .text-xs {
  font-size: 24px;
  line-height: 32px;
}
#root .text-sm {
  font-size: 28px;
  line-height: 40px;
}
#root .text-base {
  font-size: 32px;
  line-height: 48px;
}
#root .text-\[16px\] {
  font-size: 32px;
  line-height: 40px;
}
#root .text-xl {
  font-size: 40px;
  line-height: 56px;
}
#root .text-2xl {
  font-size: 48px;
  line-height: 64px;
}
#root .text-\[28px\] {
  font-size: 56px;
  line-height: 72px;
}
