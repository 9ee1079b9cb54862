"""The wordings that signal each intent. `intents` decides the order in which they apply.

They match normalized text whose details are masked: `D+` is a date, `T+` a time, and `X+` any
other detail, such as a length or a priority.
"""
