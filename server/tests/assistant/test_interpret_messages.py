import io
import json

from dev.interpret_messages import main


def test_each_input_line_gives_one_output_line(monkeypatch, capsys):
    context = {"now": "2027-01-12T23:30:00Z", "timezone": "Asia/Tokyo"}
    texts = ["lunch tomorrow at 1", "add party on Friday", "buy stamps", "what's on today?"]
    lines = [json.dumps({"text": text} | context) for text in texts]
    monkeypatch.setattr("sys.stdin", io.StringIO("\n".join(lines)))

    main()

    assert [json.loads(line) for line in capsys.readouterr().out.splitlines()] == [
        [{"title": "Lunch", "date": "2027-01-14", "start": "13:00", "end": "14:00"}],
        [{"title": "Party", "date": "2027-01-15", "start": None, "end": None}],
        [{"title": "Buy stamps", "date": None, "start": None, "end": None}],
        [],
    ]
